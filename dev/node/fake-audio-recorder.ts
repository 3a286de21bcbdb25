import type { AxiosStatic } from "axios";
import type { AudioRecorder } from "~/core/platform/audio-recorder";
import type { FileSystem } from "~/core/platform/file-system";

// Under the React Native presets of Jest, Node's HTTP adapter cannot send the global FormData.
const axios: AxiosStatic = require("axios/dist/node/axios.cjs");

export const FAKE_RECORDING_CONTENT = "fake microphone audio";

export class FakeAudioRecorder implements AudioRecorder {
	/** The file of the running recording, or null while the microphone is released. */
	activePath: string | null = null;
	/** False fails the start, as a phone call does. */
	isMicrophoneAvailable = true;
	private onLevel: ((decibels: number) => void) | null = null;

	constructor(private readonly fileSystem: FileSystem) {}

	async startRecording(path: string, onLevel: (decibels: number) => void): Promise<void> {
		if (!this.isMicrophoneAvailable || this.activePath !== null) {
			throw new Error("The microphone is in use.");
		}
		await this.fileSystem.writeBytes(path, Buffer.from(FAKE_RECORDING_CONTENT));
		this.activePath = path;
		this.onLevel = onLevel;
	}

	async stopRecording(): Promise<void> {
		this.activePath = null;
		this.onLevel = null;
	}

	async createUploadForm(fieldName: string, path: string): Promise<FormData> {
		const bytes = Buffer.from(await this.fileSystem.readBytes(path));
		return axios.toFormData({ [fieldName]: bytes }) as FormData;
	}

	emitLevel(decibels: number): void {
		this.onLevel?.(decibels);
	}
}
