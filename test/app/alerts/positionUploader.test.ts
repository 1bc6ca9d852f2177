import { client } from "@/api/generated/client.gen";
import { createPositionUploader } from "@/lib/alertPosition";

import { API_URL, getRequests, mockApi } from "../support/api";

const POSITION = { lat: 50.39, lon: 8.09 };

test.each([
  [19, 1],
  [20, 2],
])(
  "a device at rest for %i minutes has made %i uploads",
  async (minutes, uploadCount) => {
    client.setConfig({ baseURL: API_URL });
    mockApi("PUT", "/alerts/position", "", 204);
    const uploadPosition = createPositionUploader();

    await uploadPosition(POSITION, 0);
    await uploadPosition(POSITION, minutes * 60_000);

    expect(getRequests("PUT", "/alerts/position")).toHaveLength(uploadCount);
  },
);
