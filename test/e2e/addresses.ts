import { getStackAddresses } from "../../dev/stack/addresses";
import { getDatabaseUrl } from "../../dev/stack/database";

export const BASE_PORT = Number(process.env.BASE_PORT ?? 18150);

export const { ports, urls } = getStackAddresses(BASE_PORT);

export const DATABASE_URL = getDatabaseUrl(`ohmward_e2e_${BASE_PORT}`);
