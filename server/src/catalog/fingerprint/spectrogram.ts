import FFT from "fft.js";

export const SAMPLE_RATE = 8000;
const WINDOW_SIZE = 1024;
const HOP_SIZE = 256;
/** The bins cover 300 to 3,800 Hz, which small speakers and phone microphones reproduce. */
export const FIRST_BIN = 38;
export const BIN_COUNT = 448;

const ONSET_LAG_FRAMES = 3;
const ONSET_DECAY = 0.7;

/** BIN_COUNT values for each frame, frame after frame. */
export type Spectrogram = Float32Array;

const HANN_WINDOW = Float64Array.from(
	{ length: WINDOW_SIZE },
	(_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / WINDOW_SIZE),
);

/** Computes magnitudes whose power is weighted by frequency, which makes pink noise flat. */
export function computeSpectrogram(samples: Int16Array): Spectrogram {
	const frameCount = Math.max(0, Math.floor((samples.length - WINDOW_SIZE) / HOP_SIZE) + 1);
	const magnitudes = new Float32Array(frameCount * BIN_COUNT);
	const fft = new FFT(WINDOW_SIZE);
	const input = new Float64Array(WINDOW_SIZE);
	const output = new Float64Array(2 * WINDOW_SIZE);
	for (let frame = 0; frame < frameCount; frame++) {
		for (let index = 0; index < WINDOW_SIZE; index++) {
			input[index] = (samples[frame * HOP_SIZE + index] ?? 0) * (HANN_WINDOW[index] ?? 0);
		}
		fft.realTransform(output, input);
		for (let bin = 0; bin < BIN_COUNT; bin++) {
			const fftBin = FIRST_BIN + bin;
			const power = (output[2 * fftBin] ?? 0) ** 2 + (output[2 * fftBin + 1] ?? 0) ** 2;
			magnitudes[frame * BIN_COUNT + bin] = Math.sqrt(power * fftBin);
		}
	}
	return magnitudes;
}

/**
 * Subtracts most of each bin's earlier magnitude. Reverberation moves the maximum of a sustained
 * note, but not its onset.
 */
export function emphasizeOnsets(magnitudes: Spectrogram): Spectrogram {
	const lag = ONSET_LAG_FRAMES * BIN_COUNT;
	const onsets = new Float32Array(magnitudes.length);
	for (let index = lag; index < magnitudes.length; index++) {
		onsets[index] = (magnitudes[index] ?? 0) - ONSET_DECAY * (magnitudes[index - lag] ?? 0);
	}
	return onsets;
}

export function countFrames(spectrogram: Spectrogram): number {
	return spectrogram.length / BIN_COUNT;
}
