// Writes the OpenStreetMap PBF format: https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from "node:zlib";

import { PbfWriter } from "pbf";

import type { Position } from "./geometry";

export type OsmTags = Record<string, string>;

export interface OsmNode {
  id: number;
  position: Position;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmData {
  nodes: OsmNode[];
  ways: OsmWay[];
}

type GetStringIndex = (text: string) => number;

const ELEMENTS_PER_BLOCK = 8000;
/** The default granularity is 100 nanodegrees. */
const UNITS_PER_DEGREE = 1e7;

export function encodeOsmPbf({ nodes, ways }: OsmData): Buffer {
  const header = encodeMessage((writer) => {
    writer.writeStringField(4, "OsmSchema-V0.6");
    writer.writeStringField(4, "DenseNodes");
  });
  return Buffer.concat([
    encodeBlob("OSMHeader", header),
    ...encodeBlocks(nodes, encodeDenseNodeGroup),
    ...encodeBlocks(ways, encodeWayGroup),
  ]);
}

function encodeBlocks<T>(
  elements: T[],
  encodeGroup: (elements: T[], getStringIndex: GetStringIndex) => Uint8Array,
): Buffer[] {
  const blobs: Buffer[] = [];
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK) {
    // Index 0 is reserved as a delimiter.
    const stringIndexes = new Map([["", 0]]);
    const group = encodeGroup(
      elements.slice(start, start + ELEMENTS_PER_BLOCK),
      (text) => {
        if (!stringIndexes.has(text))
          stringIndexes.set(text, stringIndexes.size);
        return stringIndexes.get(text)!;
      },
    );
    const stringTable = encodeMessage((writer) => {
      for (const text of stringIndexes.keys()) writer.writeStringField(1, text);
    });
    const block = encodeMessage((writer) => {
      writer.writeBytesField(1, stringTable);
      writer.writeBytesField(2, group);
    });
    blobs.push(encodeBlob("OSMData", block));
  }
  return blobs;
}

function encodeDenseNodeGroup(
  nodes: OsmNode[],
  getStringIndex: GetStringIndex,
): Uint8Array {
  const getUnits = (axis: 0 | 1): number[] =>
    nodes.map((node) => Math.round(node.position[axis] * UNITS_PER_DEGREE));
  const denseNodes = encodeMessage((writer) => {
    writer.writePackedSVarint(1, encodeDeltas(nodes.map((node) => node.id)));
    writer.writePackedSVarint(8, encodeDeltas(getUnits(1)));
    writer.writePackedSVarint(9, encodeDeltas(getUnits(0)));
    writer.writePackedVarint(
      10,
      nodes.flatMap((node) => [
        ...Object.entries(node.tags).flat().map(getStringIndex),
        0,
      ]),
    );
  });
  return encodeMessage((writer) => writer.writeBytesField(2, denseNodes));
}

function encodeWayGroup(
  ways: OsmWay[],
  getStringIndex: GetStringIndex,
): Uint8Array {
  const writeWay = (way: OsmWay, writer: PbfWriter): void => {
    writer.writeVarintField(1, way.id);
    writer.writePackedVarint(2, Object.keys(way.tags).map(getStringIndex));
    writer.writePackedVarint(3, Object.values(way.tags).map(getStringIndex));
    writer.writePackedSVarint(8, encodeDeltas(way.nodeIds));
  };
  return encodeMessage((writer) => {
    for (const way of ways) writer.writeMessage(3, writeWay, way);
  });
}

function encodeBlob(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}
