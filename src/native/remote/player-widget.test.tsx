import { describe, expect, it } from "@jest/globals";
import { Children, isValidElement, type ReactNode } from "react";
import { FlexWidget, ImageWidget, SvgWidget, TextWidget } from "react-native-android-widget";
import { type NowPlayingSnapshot, remoteCommandSchema } from "~/core/remote-control/protocol";
import { themes } from "~/theme/themes";
import { renderPlayerWidget } from "./player-widget";
import { WIDGET_SIZES } from "./widget-names";

type Props = Record<string, unknown>;

const PRIMITIVES: unknown[] = [FlexWidget, ImageWidget, SvgWidget, TextWidget];
const DIMENSIONS = { width: 320, height: 200 };
const PLAYING: NowPlayingSnapshot = {
	hasContent: true,
	title: "Harbor",
	subtitle: "Ana",
	isPlaying: true,
	canSkip: true,
	volume: 1,
	artworkUri: "file:///covers/harbor.jpg",
};

/** Calls components as plain functions, as the library does, so a hook or a fragment throws. */
function listValues(node: ReactNode, propName: string): unknown[] {
	return Children.toArray(node)
		.filter(isValidElement<Props>)
		.flatMap(({ type, props }) =>
			PRIMITIVES.includes(type)
				? [props[propName] ?? [], ...listValues(props.children as ReactNode, propName)].flat()
				: listValues((type as (props: Props) => ReactNode)(props), propName),
		);
}

it.each([
	["small", ["pause"]],
	["medium", ["previous", "pause", "next"]],
	["large", ["previous", "pause", "next"]],
] as const)("gives the %s widget the valid commands %j", (size, expected) => {
	const actions = listValues(renderPlayerWidget(size, DIMENSIONS, PLAYING).light, "clickAction");

	expect(actions).toEqual(["OPEN_APP", ...expected]);
	expect(expected.every((type) => remoteCommandSchema.safeParse({ type }).success)).toBe(true);
});

describe.each(WIDGET_SIZES)("the %s widget", (size) => {
	it("shows the cover and the titles", () => {
		const { light } = renderPlayerWidget(size, DIMENSIONS, PLAYING);

		expect(listValues(light, "image")).toEqual([PLAYING.artworkUri]);
		expect(listValues(light, "text")).toEqual(["Harbor", "Ana"]);
	});

	it("offers play while paused", () => {
		const { light } = renderPlayerWidget(size, DIMENSIONS, { ...PLAYING, isPlaying: false });

		expect(listValues(light, "accessibilityLabel")).toContain("Play");
	});

	it("only opens the app while nothing plays", () => {
		const snapshot = { ...PLAYING, hasContent: false, canSkip: false, artworkUri: null };

		const { light } = renderPlayerWidget(size, DIMENSIONS, snapshot);

		expect(listValues(light, "clickAction")).toEqual(["OPEN_APP"]);
	});

	it("has a dark variant", () => {
		const [cardStyle] = listValues(renderPlayerWidget(size, DIMENSIONS, PLAYING).dark, "style");

		expect(cardStyle).toMatchObject({ backgroundColor: themes.dark.colors.surface });
	});

	it("keeps a positive cover size when the launcher reports none", () => {
		const { light } = renderPlayerWidget(size, { width: 0, height: 0 }, PLAYING);

		expect(listValues(light, "imageWidth")).toEqual([32]);
	});
});
