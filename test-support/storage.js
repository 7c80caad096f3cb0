import { createJsonStorage } from "../src/storage/json-storage.js";
import { createFakePhone } from "./fakes/phone.js";

/** Returns the JSON storage and files service of a new launch on `phone`. */
export function openPhoneStorage(phone = createFakePhone({})) {
  const services = phone.createServices();
  return { phone, storage: createJsonStorage(services), files: services.files };
}
