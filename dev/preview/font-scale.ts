import { Dimensions } from "react-native";

let fontScale = 1;

// react-native-web reports a font scale of 1 on every resize, and has no setter in a browser.
Dimensions.addEventListener("change", (dimensions) => {
	dimensions.window.fontScale = fontScale;
});

/** Sets the font scale that layouts read from `useWindowDimensions`. It resizes no text. */
export function setFontScale(scale: number): void {
	fontScale = scale;
	window.visualViewport?.dispatchEvent(new Event("resize"));
}
