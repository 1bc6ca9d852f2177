import account from "./account.json";
import alerts from "./alerts.json";
import auth from "./auth.json";
import charging from "./charging.json";
import common from "./common.json";
import favourites from "./favourites.json";
import map from "./map.json";
import station from "./station.json";
import trip from "./trip.json";
import vehicles from "./vehicles.json";
import wallet from "./wallet.json";

/** One namespace per area. `errors` collects each area's words for the API's error codes. */
export const resources = {
  account,
  alerts,
  auth,
  charging,
  common,
  favourites,
  map,
  station,
  trip,
  vehicles,
  wallet,
  errors: {
    ...common.errors,
    ...alerts.errors,
    ...auth.errors,
    ...charging.errors,
    ...favourites.errors,
    ...map.errors,
    ...station.errors,
    ...trip.errors,
    ...vehicles.errors,
    ...wallet.errors,
  },
};
