import type { Track } from "./track";

const ADVANCE_LEAD = { seconds: 45, minDistanceM: 300 };
const FINAL_LEAD = { seconds: 8, minDistanceM: 50 };
/** This close to a manoeuvre, it is announced even if the one before it is still ahead. */
const URGENT_LEAD = { seconds: 2, minDistanceM: 30 };

export interface PromptState {
  /** The last step that had its advance notice. */
  advanceStepIndex: number;
  /** The last step that had its final prompt. */
  finalStepIndex: number;
}

export type Prompt =
  | { kind: "advance"; stepIndex: number; distanceM: number }
  /** With `includesNext`, the following step is announced in the same sentence. */
  | { kind: "final"; stepIndex: number; includesNext: boolean };

interface CarPosition {
  offsetM: number;
  stepIndex: number;
  speedMps: number;
}

/** Returns the prompt that is due at `car`, if any, and the state after speaking it. */
export function selectPrompt(
  { steps }: Track,
  state: PromptState,
  car: CarPosition,
): { state: PromptState; prompt?: Prompt } {
  const stepIndex = Math.max(car.stepIndex, state.finalStepIndex + 1);
  const step = steps[stepIndex];
  if (!step) return { state };

  const getLeadM = ({ seconds, minDistanceM }: typeof FINAL_LEAD) =>
    Math.max(seconds * car.speedMps, minDistanceM);
  const distanceM = step.offsetM - car.offsetM;
  const isNext = stepIndex === car.stepIndex;

  if (
    step.maneuver !== "arrive" &&
    distanceM <= getLeadM(isNext ? FINAL_LEAD : URGENT_LEAD)
  ) {
    const gapM = (steps[stepIndex + 1]?.offsetM ?? Infinity) - step.offsetM;
    const includesNext = gapM <= getLeadM(FINAL_LEAD);
    return {
      state: { ...state, finalStepIndex: stepIndex + (includesNext ? 1 : 0) },
      prompt: { kind: "final", stepIndex, includesNext },
    };
  }

  const needsAdvanceNotice =
    isNext &&
    stepIndex > state.advanceStepIndex &&
    step.maneuver !== "continue" &&
    distanceM <= getLeadM(ADVANCE_LEAD) &&
    distanceM > 2 * getLeadM(FINAL_LEAD);
  if (!needsAdvanceNotice) return { state };
  return {
    state: { ...state, advanceStepIndex: stepIndex },
    prompt: { kind: "advance", stepIndex, distanceM },
  };
}
