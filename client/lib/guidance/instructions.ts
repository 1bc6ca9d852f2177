import type { TFunction } from "i18next";

import type { DirectionsStep, Maneuver } from "@/api/generated";

import { type Journey, listStops } from "./journey";
import type { Prompt } from "./prompts";
import type { Track } from "./track";

const MAX_SPOKEN_METRES = 1_950;

/** A parameter, so that a memoised component renders again when the language changes. */
type Translate = TFunction<"navigator">;

function describeAction(
  t: Translate,
  maneuver: Exclude<Maneuver, "arrive">,
  { exitNumber, roundaboutExit }: DirectionsStep,
): string {
  if (roundaboutExit !== null)
    return t("instruction.roundaboutExit", {
      number: roundaboutExit,
    });
  if (exitNumber !== null && maneuver.startsWith("exit"))
    return t("instruction.exit", { number: exitNumber });
  return t(`maneuvers.${maneuver}`);
}

/** `targetName` is where the leg ends. */
export function describeStep(
  t: Translate,
  step: DirectionsStep,
  targetName: string,
): string {
  if (step.maneuver === "arrive")
    return t("instruction.arrive", { name: targetName });
  const action = describeAction(t, step.maneuver, step);
  const road = step.roadName ?? step.roadNumber;
  if (step.destination !== null)
    return t("instruction.towards", {
      action,
      place: step.destination,
    });
  if (road === null || step.maneuver === "ferry") return action;
  return t("instruction.onto", { action, road });
}

export function describePrompt(
  t: Translate,
  { steps }: Track,
  prompt: Prompt,
  targetName: string,
): string {
  const instruction = describeStep(t, steps[prompt.stepIndex]!, targetName);
  if (prompt.kind === "final") {
    const nextStep = steps[prompt.stepIndex + 1];
    if (!prompt.includesNext || !nextStep) return instruction;
    return t("speech.then", {
      instruction,
      next: describeStep(t, nextStep, targetName),
    });
  }
  if (prompt.distanceM >= MAX_SPOKEN_METRES) {
    const distance = Math.round(prompt.distanceM / 1000);
    return t("speech.inKilometres", { distance, instruction });
  }
  const distance = Math.round(prompt.distanceM / 100) * 100;
  return t("speech.inMetres", { distance, instruction });
}

export function describeUnusableStop(
  t: Translate,
  stopName: string,
  backupName: string | undefined,
): string {
  const problem = t("backup.title", { name: stopName });
  if (backupName === undefined) return problem;
  return `${problem} ${t("speech.backup", { name: backupName })}`;
}

export function describeNewStops(t: Translate, journey: Journey): string {
  const [stop] = listStops(journey);
  return stop
    ? t("plan.changed", { name: stop.station.name })
    : t("plan.noStops");
}
