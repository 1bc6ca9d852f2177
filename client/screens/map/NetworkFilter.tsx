import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  listNetworksOptions,
  listSubscriptionPlansOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { ErrorBanner } from "@/components/ErrorBanner";
import { TextInputBox } from "@/components/TextInputBox";
import type { FilterSelection } from "@/lib/stationFilters";

type Network = FilterSelection["networks"][number];

const MAX_SUGGESTION_COUNT = 8;
const MAX_QUERY_LENGTH = 100;

interface NetworkFilterProps {
  value: readonly Network[];
  onChange: (value: Network[]) => void;
}

function removeDuplicates(networks: readonly Network[]): Network[] {
  return [
    ...new Map(networks.map(({ id, name }) => [id, { id, name }])).values(),
  ];
}

/** Offers the networks that have a subscription plan, and finds any other by name. */
export function NetworkFilter({ value, onChange }: NetworkFilterProps) {
  const { t } = useTranslation("map");
  const [text, setText] = useState("");
  const query = text.trim();
  const plans = useQuery(listSubscriptionPlansOptions());
  const matches = useQuery({
    ...listNetworksOptions({ query: { query } }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  });

  const planNetworks = removeDuplicates(
    plans.data?.map((plan) => ({
      id: plan.networkId,
      name: plan.networkName,
    })) ?? [],
  );
  const otherNetworks = removeDuplicates([
    ...(matches.data ?? []).slice(0, MAX_SUGGESTION_COUNT),
    ...value,
  ]).filter(
    (network) =>
      query !== "" || !planNetworks.some(({ id }) => id === network.id),
  );

  function renderChip(network: Network) {
    const remainingNetworks = value.filter(({ id }) => id !== network.id);
    const isSelected = remainingNetworks.length < value.length;
    return (
      <Chip
        key={network.id}
        label={network.name}
        isSelected={isSelected}
        onPress={() =>
          onChange(isSelected ? remainingNetworks : [...value, network])
        }
      />
    );
  }

  return (
    <>
      {planNetworks.length > 0 && (
        <ChipGroup title={t("filters.subscriptionNetworks")}>
          {planNetworks.map(renderChip)}
        </ChipGroup>
      )}
      <TextInputBox
        label={t("filters.findNetwork")}
        icon="search"
        placeholder={t("filters.networkPlaceholder")}
        hint={matches.data?.length === 0 ? t("filters.noNetworks") : undefined}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <ErrorBanner error={matches.error ?? plans.error} />
      <ChipGroup>{otherNetworks.map(renderChip)}</ChipGroup>
    </>
  );
}
