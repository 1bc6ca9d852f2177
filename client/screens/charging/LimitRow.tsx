import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SessionLimit } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { Footnote } from "@/components/Footnote";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { useFormatter } from "@/hooks/useFormatter";

const BATTERY_LIMITS_PCT = [60, 70, 80, 90];
const COST_LIMITS_EUR = [10, 20, 30, 50];

interface LimitOptionsProps {
  title: string;
  options: number[];
  value: number | null | undefined;
  formatOption: (option: number) => string;
  onChange: (value: number | null) => void;
}

function LimitOptions({
  title,
  options,
  value,
  formatOption,
  onChange,
}: LimitOptionsProps) {
  const { t } = useTranslation("charging");

  return (
    <View role="radiogroup" aria-label={title}>
      <ChipGroup title={title}>
        <Chip
          role="radio"
          label={t("limit.off")}
          isSelected={!value}
          onPress={() => onChange(null)}
        />
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={formatOption(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

interface LimitRowProps {
  limit: SessionLimit;
  /** Only DC stations report the battery level. */
  canLimitBattery: boolean;
  disabled?: boolean;
  onChange: (limit: SessionLimit) => void;
}

/** Shows when the charge stops by itself, and opens the sheet that changes it. */
export function LimitRow({
  limit,
  canLimitBattery,
  disabled,
  onChange,
}: LimitRowProps) {
  const { t } = useTranslation(["charging", "common"]);
  const { formatMoney, formatPercent, formatWholeEuros } = useFormatter();
  const [draft, setDraft] = useState<SessionLimit>();
  const battery = limit.stopAtSocPct
    ? formatPercent(limit.stopAtSocPct)
    : undefined;
  const amount = limit.stopAtCostEur
    ? formatMoney(limit.stopAtCostEur)
    : undefined;

  function getTitle(): string {
    if (battery && amount) return t("limit.stopsAtEither", { battery, amount });
    const value = battery ?? amount;
    return value ? t("limit.stopsAt", { value }) : t("limit.set");
  }

  function saveDraft(newLimit: SessionLimit) {
    onChange(newLimit);
    setDraft(undefined);
  }

  const unsetHint = canLimitBattery ? t("limit.hint") : t("limit.amountHint");

  return (
    <>
      <ListRow
        icon="flag"
        tone="info"
        title={getTitle()}
        subtitle={(battery ?? amount) ? t("limit.change") : unsetHint}
        disabled={disabled}
        onPress={() => setDraft(limit)}
      />
      {draft && (
        <ModalSheet
          visible
          title={t("limit.title")}
          onClose={() => setDraft(undefined)}
          footer={
            <ActionButton
              label={t("common:actions.save")}
              onPress={() => saveDraft(draft)}
            />
          }
        >
          {canLimitBattery && (
            <LimitOptions
              title={t("limit.battery")}
              options={BATTERY_LIMITS_PCT}
              value={draft.stopAtSocPct}
              formatOption={(percent) => formatPercent(percent)}
              onChange={(stopAtSocPct) => setDraft({ ...draft, stopAtSocPct })}
            />
          )}
          <LimitOptions
            title={t("limit.amount")}
            options={COST_LIMITS_EUR}
            value={draft.stopAtCostEur}
            formatOption={formatWholeEuros}
            onChange={(stopAtCostEur) => setDraft({ ...draft, stopAtCostEur })}
          />
          <Footnote
            icon="info"
            text={
              canLimitBattery
                ? `${t("limit.note")} ${t("limit.batteryNote")}`
                : t("limit.note")
            }
          />
        </ModalSheet>
      )}
    </>
  );
}
