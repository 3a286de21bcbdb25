import {
	type CSSProperties,
	type ReactElement,
	useEffect,
	useState,
	useSyncExternalStore,
} from "react";
import { callBackend } from "./backend-client";
import { previewDevice } from "./preview-device";
import type { BackendDescription, ProviderFaults } from "./preview-protocol";

const FAULT_LABELS: [keyof ProviderFaults, string][] = [
	["isSlow", "Slow link"],
	["isUnauthorized", "Sources answer 401"],
	["isUnreachable", "Sources unreachable"],
];

const panelStyle: CSSProperties = {
	position: "fixed",
	top: 0,
	left: "50%",
	transform: "translateX(-50%)",
	zIndex: 10_000,
	maxWidth: 300,
	padding: "1px 10px 3px",
	borderRadius: "0 0 8px 8px",
	background: "#33302e",
	color: "#ffffff",
	font: "11px/1.4 system-ui, sans-serif",
};

interface ToggleProps {
	label: string;
	isChecked: boolean;
	onChange: (isChecked: boolean) => void;
}

function Toggle({ label, isChecked, onChange }: ToggleProps): ReactElement {
	return (
		<label style={{ display: "flex", gap: 8, padding: "6px 0", fontSize: 14 }}>
			<input type="checkbox" checked={isChecked} onChange={() => onChange(!isChecked)} />
			{label}
		</label>
	);
}

/** Switches the fake network and the fake providers' faults. It is not part of the product. */
export function DeveloperPanel(): ReactElement | null {
	const { networkMonitor, permissions } = previewDevice;
	const [description, setDescription] = useState<BackendDescription | null>(null);
	const [faults, setFaults] = useState<ProviderFaults | null>(null);
	const [isDenying, setIsDenying] = useState(false);
	const networkType = useSyncExternalStore(
		(listener) => networkMonitor.subscribe(listener),
		() => networkMonitor.networkType.get(),
	);

	useEffect(() => {
		callBackend<BackendDescription>("backend", "describe").then(setDescription);
		callBackend<ProviderFaults>("backend", "updateFaults", {}).then(setFaults);
	}, []);

	if (!description?.hasDeveloperPanel || !faults) {
		return null;
	}
	return (
		<details style={panelStyle}>
			<summary style={{ cursor: "pointer" }}>Developer</summary>
			<Toggle
				label="Offline"
				isChecked={networkType === "none"}
				onChange={(isChecked) => networkMonitor.networkType.set(isChecked ? "none" : "wifi")}
			/>
			<Toggle
				label="Mobile data"
				isChecked={networkType === "cellular"}
				onChange={(isChecked) => networkMonitor.networkType.set(isChecked ? "cellular" : "wifi")}
			/>
			{FAULT_LABELS.map(([fault, label]) => (
				<Toggle
					key={fault}
					label={label}
					isChecked={faults[fault]}
					onChange={(isChecked) => {
						setFaults({ ...faults, [fault]: isChecked });
						callBackend("backend", "updateFaults", { [fault]: isChecked });
					}}
				/>
			))}
			<Toggle
				label="Deny permission requests"
				isChecked={isDenying}
				onChange={(isChecked) => {
					permissions.answer = isChecked ? "denied" : "granted";
					setIsDenying(isChecked);
				}}
			/>
			<p>
				Media servers: {description.fakeProvidersUrl}/navidrome (or /subsonic, /jellyfin, /emby,
				/plex), as {description.login.username} with the password {description.login.password}.
			</p>
		</details>
	);
}
