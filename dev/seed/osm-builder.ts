import type { Position } from "./geometry";
import type { OsmData, OsmNode, OsmTags, OsmWay } from "./osm-pbf";

/** Collects nodes and ways, and numbers them from 1. */
export class OsmBuilder implements OsmData {
  readonly nodes: OsmNode[] = [];
  readonly ways: OsmWay[] = [];

  addNode(position: Position, tags: OsmTags = {}): OsmNode {
    const node = { id: this.nodes.length + 1, position, tags };
    this.nodes.push(node);
    return node;
  }

  addWay(nodes: OsmNode[], tags: OsmTags): void {
    this.ways.push({
      id: this.ways.length + 1,
      nodeIds: nodes.map((node) => node.id),
      tags,
    });
  }

  getPositions(way: OsmWay): Position[] {
    return way.nodeIds.map((id) => this.nodes[id - 1]!.position);
  }
}
