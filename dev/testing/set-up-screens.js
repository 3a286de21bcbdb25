jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);

jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));

// FlashList's own jestSetup imports a component that the package no longer exports.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: createMeasure(2000),
		measureFirstChildLayout: createMeasure(2000),
		measureItemLayout: createMeasure(66),
	};
});

// The router's testing library installs a Reanimated mock that lacks hooks which the app uses.
const { configure } = require("expo-router/testing-library");
jest.dontMock("react-native-reanimated");
require("react-native-reanimated").setUpTests();
require("~/theme");

// The timers that expire cached queries must not keep Jest's process alive.
require("@tanstack/react-query").timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
	clearTimeout,
	setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
	clearInterval,
});

configure({ asyncUtilTimeout: 20_000 });

// The core runs on real I/O, so it updates screens outside act(). Tests wait with findBy queries.
beforeEach(() => {
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
