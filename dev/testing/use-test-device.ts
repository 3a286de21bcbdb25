import { afterEach, beforeEach } from "@jest/globals";
import { TestDevice } from "./test-device";

/** Gives each test of the file a new device, and returns its getter. The test calls launch(). */
export function useTestDevice(): () => TestDevice {
	let device: TestDevice;
	beforeEach(async () => {
		device = await TestDevice.create();
	});
	afterEach(() => device.dispose());
	return () => device;
}
