import type { DirectionsStep, Maneuver } from "@/api/generated";
import { i18n } from "@/lib/i18n";

import { type Journey, listStops } from "./journey";
import type { Prompt } from "./prompts";
import type { Track } from "./track";

const MAX_SPOKEN_METRES = 1_950;

function describeAction(
  maneuver: Exclude<Maneuver, "arrive">,
  { exitNumber, roundaboutExit }: DirectionsStep,
): string {
  if (roundaboutExit !== null)
    return i18n.t("navigator:instruction.roundaboutExit", {
      number: roundaboutExit,
    });
  if (exitNumber !== null && maneuver.startsWith("exit"))
    return i18n.t("navigator:instruction.exit", { number: exitNumber });
  return i18n.t(`navigator:maneuvers.${maneuver}`);
}

/** Returns the instruction in the app's language. `targetName` is where the leg ends. */
export function describeStep(step: DirectionsStep, targetName: string): string {
  if (step.maneuver === "arrive")
    return i18n.t("navigator:instruction.arrive", { name: targetName });
  const action = describeAction(step.maneuver, step);
  const road = step.roadName ?? step.roadNumber;
  if (step.destination !== null)
    return i18n.t("navigator:instruction.towards", {
      action,
      place: step.destination,
    });
  if (road === null || step.maneuver === "ferry") return action;
  return i18n.t("navigator:instruction.onto", { action, road });
}

export function describePrompt(
  { steps }: Track,
  prompt: Prompt,
  targetName: string,
): string {
  const instruction = describeStep(steps[prompt.stepIndex]!, targetName);
  if (prompt.kind === "final") {
    const nextStep = steps[prompt.stepIndex + 1];
    if (!prompt.includesNext || !nextStep) return instruction;
    return i18n.t("navigator:speech.then", {
      instruction,
      next: describeStep(nextStep, targetName),
    });
  }
  if (prompt.distanceM >= MAX_SPOKEN_METRES) {
    const distance = Math.round(prompt.distanceM / 1000);
    return i18n.t("navigator:speech.inKilometres", { distance, instruction });
  }
  const distance = Math.round(prompt.distanceM / 100) * 100;
  return i18n.t("navigator:speech.inMetres", { distance, instruction });
}

export function describeUnusableStop(
  stopName: string,
  backupName: string | undefined,
): string {
  const problem = i18n.t("navigator:backup.title", { name: stopName });
  if (backupName === undefined) return problem;
  return `${problem} ${i18n.t("navigator:speech.backup", { name: backupName })}`;
}

export function describeNewStops(journey: Journey): string {
  const [stop] = listStops(journey);
  return stop
    ? i18n.t("navigator:plan.changed", { name: stop.station.name })
    : i18n.t("navigator:plan.noStops");
}
