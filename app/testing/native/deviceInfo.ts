import { phone } from '../phone';

const allowed = {
  getDeviceNameSync: () => phone.hardware.name,
  get model() {
    return phone.hardware.model;
  },
  get isTablet() {
    return phone.hardware.isTablet;
  },
};

/** Any test that reads more of the device than its name and kind fails. */
export default new Proxy(allowed, {
  get(target, property) {
    if (!(property in target)) {
      throw new Error(`The app must not read ${String(property)} from the device.`);
    }
    return Reflect.get(target, property);
  },
});
