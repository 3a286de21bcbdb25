import type { AudioRecorder } from "~/core/platform/audio-recorder";
import type { FileSystem } from "~/core/platform/file-system";

const METERING_INTERVAL_MS = 100;
const UNPROCESSED_AUDIO = {
	echoCancellation: false,
	noiseSuppression: false,
	autoGainControl: false,
};

/** Returns a function that stops the metering. */
function startMetering(stream: MediaStream, onLevel: (decibels: number) => void): () => void {
	const context = new AudioContext();
	const analyser = context.createAnalyser();
	context.createMediaStreamSource(stream).connect(analyser);
	const samples = new Float32Array(analyser.fftSize);
	const interval = setInterval(() => {
		analyser.getFloatTimeDomainData(samples);
		const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
		onLevel(10 * Math.log10(meanSquare));
	}, METERING_INTERVAL_MS);
	return () => {
		clearInterval(interval);
		context.close();
	};
}

/** Records the computer's microphone as Opus in WebM. */
export class BrowserAudioRecorder implements AudioRecorder {
	private finishRecording: (() => Promise<void>) | null = null;

	constructor(private readonly fileSystem: FileSystem) {}

	async startRecording(path: string, onLevel: (decibels: number) => void): Promise<void> {
		const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
		const recorder = new MediaRecorder(stream);
		const recording = new Promise<Blob>((resolve) => {
			recorder.ondataavailable = (event) => resolve(event.data);
		});
		const stopMetering = startMetering(stream, onLevel);
		recorder.start();
		this.finishRecording = async () => {
			stopMetering();
			recorder.stop();
			for (const track of stream.getTracks()) {
				track.stop();
			}
			const buffer = await (await recording).arrayBuffer();
			await this.fileSystem.writeBytes(path, new Uint8Array(buffer));
		};
	}

	async stopRecording(): Promise<void> {
		await this.finishRecording?.();
		this.finishRecording = null;
	}

	async createUploadForm(fieldName: string, path: string): Promise<FormData> {
		const bytes = new Uint8Array(await this.fileSystem.readBytes(path));
		const form = new FormData();
		form.append(fieldName, new Blob([bytes]), "recording.webm");
		return form;
	}
}
