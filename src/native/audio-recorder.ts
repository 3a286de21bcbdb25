import {
	AudioEncoderAndroidType,
	type AudioSet,
	AudioSourceAndroidType,
	OutputFormatAndroidType,
	Sound,
} from "react-native-nitro-sound";
import type { AudioRecorder } from "~/core/platform/audio-recorder";
import type { FileSystem } from "~/core/platform/file-system";
import { getFileName } from "~/core/utilities/paths";

const METERING_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -160;

/** AAC in M4A. The source and the mode turn off gain control and noise suppression. */
const AUDIO_SETTINGS: AudioSet = {
	// Mono, 44.1 kHz and 128 kbit/s.
	AudioQuality: "medium",
	// Unlike UNPROCESSED, every Android device supports this source.
	AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
	OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
	AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
	AVModeIOS: "measurement",
	AVFormatIDKeyIOS: "aac",
};

export class NativeAudioRecorder implements AudioRecorder {
	constructor(private readonly fileSystem: Pick<FileSystem, "getUri">) {}

	async startRecording(path: string, onLevel: (decibels: number) => void): Promise<void> {
		// Both native recorders take a file system path, not a URI.
		const absolutePath = decodeURIComponent(this.fileSystem.getUri(path).replace("file://", ""));
		Sound.setSubscriptionDuration(METERING_INTERVAL_SECONDS);
		await Sound.startRecorder(absolutePath, AUDIO_SETTINGS, true);
		Sound.addRecordBackListener(({ currentMetering }) =>
			onLevel(currentMetering ?? SILENCE_DECIBELS),
		);
	}

	/**
	 * On iOS this deactivates the audio session. react-native-video restores the playback category
	 * and the default mode when a player next starts.
	 */
	async stopRecording(): Promise<void> {
		Sound.removeRecordBackListener();
		await Sound.stopRecorder();
	}

	async createUploadForm(fieldName: string, path: string): Promise<FormData> {
		const filePart = {
			uri: this.fileSystem.getUri(path),
			name: getFileName(path),
			type: "audio/mp4",
		};
		const form = new FormData();
		// React Native streams a part with `uri` from disk. The DOM type of `append` omits that form.
		form.append(fieldName, filePart as unknown as Blob);
		return form;
	}
}
