import type {
	AppLifecycle,
	ColorScheme,
	NetworkMonitor,
	NetworkType,
	PermissionName,
	PermissionStatus,
	Permissions,
	SystemAppearance,
	Unsubscribe,
} from "~/core/platform/device";
import { ObservableValue } from "~/core/utilities/observable-value";

export class FakeNetworkMonitor implements NetworkMonitor {
	readonly networkType: ObservableValue<NetworkType>;

	constructor(networkType: NetworkType = "wifi") {
		this.networkType = new ObservableValue(networkType);
	}

	async getNetworkType(): Promise<NetworkType> {
		return this.networkType.get();
	}

	subscribe(listener: (networkType: NetworkType) => void): Unsubscribe {
		return this.networkType.subscribe(listener);
	}
}

export class FakeAppLifecycle implements AppLifecycle {
	private readonly foregroundCount = new ObservableValue(0);

	subscribeToForeground(listener: () => void): Unsubscribe {
		return this.foregroundCount.subscribe(() => listener());
	}

	enterForeground(): void {
		this.foregroundCount.set(this.foregroundCount.get() + 1);
	}
}

export class FakeSystemAppearance implements SystemAppearance {
	colorScheme: ColorScheme = "auto";

	setColorScheme(colorScheme: ColorScheme): void {
		this.colorScheme = colorScheme;
	}
}

export class FakePermissions implements Permissions {
	statuses: Record<PermissionName, PermissionStatus> = {
		audioFiles: "denied",
		microphone: "denied",
	};
	/** What the user answers in the system's permission dialog. */
	answer: PermissionStatus = "granted";
	systemSettingsOpenCount = 0;

	async check(name: PermissionName): Promise<PermissionStatus> {
		return this.statuses[name];
	}

	async request(name: PermissionName): Promise<PermissionStatus> {
		if (this.statuses[name] === "denied") {
			this.statuses[name] = this.answer;
		}
		return this.statuses[name];
	}

	async openSystemSettings(): Promise<void> {
		this.systemSettingsOpenCount++;
	}
}
