export const VEHICLE = {
  id: "0f6c1a52-3f0b-4c57-8a55-0d7c5b0a0001",
  model: "Family car",
  modelId: null,
  batteryKwh: 60,
  consumptionKwhPer100km: 18,
  connectorTypes: ["Type2", "CCS"],
  maxDcPowerKw: null,
  isDefault: true,
};

export const CATALOGUE_MODEL = {
  id: "0f6c1a52-3f0b-4c57-8a55-0d7c5b0a0002",
  name: "Nissan Leaf e+",
  releaseYear: 2022,
  batteryKwh: 59,
  consumptionKwhPer100km: 17.4,
  connectorTypes: ["Type2", "CHAdeMO"],
  maxDcPowerKw: 100,
};
