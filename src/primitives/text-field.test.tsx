import "~/i18n";
import { expect, it, jest } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { TextField } from "./text-field";

it("announces a new error to the screen reader once", () => {
	const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
	render(<TextField label="Year" hint="Four digits" />);

	screen.rerender(<TextField label="Year" value="300" error="Enter a valid year." />);
	screen.rerender(<TextField label="Year" value="3000" error="Enter a valid year." />);

	expect(announce.mock.calls).toEqual([["Enter a valid year."]]);
});
