import { TEST_LOGIN } from "@dev/servers/fake-provider";
import type { AppDriver } from "./app-driver";

/** Fills in and submits the open media server form. */
export async function submitServerForm(
	app: AppDriver,
	providerName: string,
	address: string,
	password = TEST_LOGIN.password,
): Promise<void> {
	await app.getTab(providerName).click();
	await app.page.getByLabel("Server address").fill(address);
	await app.page.getByLabel(/username/i).fill(TEST_LOGIN.username);
	await app.page.getByLabel("Password", { exact: true }).fill(password);
	await app.getButton("Connect").click();
}

/** Presses the control that opens a drive's consent page, and allows the access. */
export async function allowCloudDrive(app: AppDriver, controlName: string): Promise<void> {
	const popup = app.page.waitForEvent("popup");
	await app.getButton(controlName).click();
	await (await popup).getByRole("button", { name: "Allow" }).click({ noWaitAfter: true });
}
