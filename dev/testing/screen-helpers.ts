import { fireEvent, screen } from "@testing-library/react-native";
import { TAB_ROLE } from "~/primitives/tab-roles";

/** Waits for the control, then presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
	fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressTab(name: string): Promise<void> {
	return pressControl(name, TAB_ROLE);
}

/** Opens the menu of the row or page called `name`, and presses `action`. */
export async function chooseMenuAction(name: string, action: string): Promise<void> {
	await pressControl(`More options for ${name}`);
	await pressControl(action);
}

/** Returns the names of the visible rows that have a menu, from the top. */
export function listRowNames(): string[] {
	const prefix = "More options for ";
	return screen
		.queryAllByLabelText(new RegExp(`^${prefix}`))
		.map((button) => String(button.props.accessibilityLabel).slice(prefix.length));
}
