import { SeededRandom } from "./seeded-random";

export const SAMPLE_RATE = 22_050;

interface Instrument {
	/** Pairs of frequency ratio and amplitude. */
	partials: [number, number][];
	attackSeconds: number;
	/** The fundamental's exponential decay per second; higher partials fade sooner. */
	decayRate: number;
	releaseSeconds: number;
}

const createInstrument = (
	amplitudeByRatio: Record<number, number>,
	attackSeconds: number,
	decayRate: number,
	releaseSeconds: number,
): Instrument => ({
	partials: Object.entries(amplitudeByRatio).map(([ratio, amplitude]) => [+ratio, amplitude]),
	attackSeconds,
	decayRate,
	releaseSeconds,
});

const PAD = createInstrument({ 1: 1, 1.004: 0.7, 2: 0.25, 3: 0.08 }, 0.5, 0.1, 0.7);
const BASS = createInstrument({ 1: 1, 2: 0.4, 3: 0.12 }, 0.012, 1.4, 0.12);
const LEADS = [
	createInstrument({ 1: 1, 2: 0.45, 3: 0.2, 4: 0.12, 5: 0.05 }, 0.006, 2.2, 0.25),
	createInstrument({ 1: 1, 4: 0.3, 6: 0.06 }, 0.004, 3.6, 0.3),
	createInstrument({ 1: 1, 2: 0.2, 3: 0.3, 5: 0.08 }, 0.008, 1.8, 0.4),
	createInstrument({ 1: 1, 2: 0.3, 3: 0.1 }, 0.05, 0.6, 0.15),
];

/** Major, Dorian, Mixolydian and minor, in semitones. */
const SCALES = [
	[0, 2, 4, 5, 7, 9, 11],
	[0, 2, 3, 5, 7, 9, 10],
	[0, 2, 4, 5, 7, 9, 10],
	[0, 2, 3, 5, 7, 8, 10],
];
/** Note lengths in beats; each fills a bar. */
const RHYTHMS = [
	[1, 0.5, 0.5, 1, 1],
	[1.5, 0.5, 1, 1],
	[0.5, 0.5, 1, 0.5, 1.5],
	[1, 1, 0.5, 0.5, 0.5, 0.5],
	[0.5, 1, 0.5, 2],
	[1.5, 1.5, 1],
];
const BEATS_PER_BAR = 4;
const FINAL_CHORD_SECONDS = 2.5;

/** Composes chords, arpeggio, bass and melody from `seed`, as mono samples at SAMPLE_RATE. */
export function synthesizeMusic(seed: string, durationSeconds: number): Float32Array {
	const random = new SeededRandom(seed);
	const samples = new Float32Array(durationSeconds * SAMPLE_RATE);
	const scale = random.pickItem(SCALES);
	// A fractional MIDI note tunes every piece differently, which separates their fingerprints.
	const rootNote = random.getNumber(52, 62);
	const barCount = Math.round((durationSeconds - FINAL_CHORD_SECONDS) / random.getNumber(2, 3));
	const beatSeconds = (durationSeconds - FINAL_CHORD_SECONDS) / barCount / BEATS_PER_BAR;
	const getSemitones = (degree: number): number =>
		(scale[(degree + 14) % 7] ?? 0) + 12 * Math.floor(degree / 7);
	const playNote = (
		instrument: Instrument,
		degree: number,
		beat: number,
		beatCount: number,
		gain: number,
	): void => {
		const frequency = 440 * 2 ** ((rootNote + getSemitones(degree) - 69) / 12);
		addNote(samples, instrument, frequency, beat * beatSeconds, beatCount * beatSeconds, gain);
	};

	const consonantRoots = [1, 2, 3, 4, 5, 6].filter(
		(degree) => getSemitones(degree + 4) - getSemitones(degree) === 7,
	);
	const progression = [0, ...[1, 2, 3].map(() => random.pickItem(consonantRoots))];
	const arpeggio = Array.from({ length: 8 }, () => random.pickItem([0, 2, 4, 7, 4, 9]));
	const rhythms = [random.pickItem(RHYTHMS), random.pickItem(RHYTHMS)];
	const lead = random.pickItem(LEADS);
	const accompaniment = random.pickItem(LEADS.slice(0, 3));
	let melodyDegree = 9;

	for (let bar = 0; bar <= barCount; bar++) {
		const isFinal = bar === barCount;
		const chordRoot = isFinal ? 0 : (progression[bar % progression.length] ?? 0);
		const voicedRoot = chordRoot > 3 ? chordRoot - 7 : chordRoot;
		let beat = bar * BEATS_PER_BAR;
		for (const interval of [0, 2, 4]) {
			playNote(PAD, voicedRoot + interval, beat, BEATS_PER_BAR, 0.045);
		}
		playNote(BASS, voicedRoot - 7, beat, 2.4, 0.24);
		if (isFinal) {
			playNote(lead, 7, beat, BEATS_PER_BAR, 0.24);
			break;
		}
		playNote(BASS, voicedRoot - 7, beat + 2.5, 1.3, 0.17);
		for (const [step, interval] of arpeggio.entries()) {
			playNote(accompaniment, voicedRoot + interval, beat + step / 2, 0.6, step % 2 ? 0.06 : 0.09);
		}
		for (const beatCount of bar % 4 === 3 ? [1, 1, 2] : (rhythms[bar % 2] ?? [])) {
			melodyDegree += random.pickItem([-2, -1, -1, 1, 1, 2]) + Math.trunc((10 - melodyDegree) / 3);
			const isAccented = beat % 2 === 0 || beatCount > 1;
			while (isAccented && ![0, 2, 4].includes((melodyDegree - chordRoot + 7) % 7)) {
				melodyDegree += 1;
			}
			playNote(lead, melodyDegree, beat, beatCount * 0.9, random.getNumber(0.19, 0.25));
			beat += beatCount;
		}
	}
	addEcho(samples, Math.round(beatSeconds * 0.75 * SAMPLE_RATE));
	return normalizeAndFade(samples);
}

function addNote(
	samples: Float32Array,
	{ partials, attackSeconds, decayRate, releaseSeconds }: Instrument,
	frequency: number,
	startSeconds: number,
	heldSeconds: number,
	gain: number,
): void {
	const startIndex = Math.round(startSeconds * SAMPLE_RATE);
	const endSeconds = heldSeconds + releaseSeconds;
	const note = samples.subarray(startIndex, startIndex + Math.round(endSeconds * SAMPLE_RATE));
	for (const [ratio, amplitude] of partials) {
		const decayPerSample = Math.exp((-decayRate * Math.sqrt(ratio)) / SAMPLE_RATE);
		let level = gain * amplitude;
		for (let index = 0; index < note.length; index++) {
			const time = index / SAMPLE_RATE;
			const envelope = Math.min(time / attackSeconds, 1, (endSeconds - time) / releaseSeconds);
			const wave = Math.sin(2 * Math.PI * frequency * ratio * time);
			note[index] = (note[index] ?? 0) + level * envelope * wave;
			level *= decayPerSample;
		}
	}
}

function addEcho(samples: Float32Array, delaySampleCount: number): void {
	let filteredEcho = 0;
	for (let index = delaySampleCount; index < samples.length; index++) {
		filteredEcho += 0.4 * ((samples[index - delaySampleCount] ?? 0) - filteredEcho);
		samples[index] = (samples[index] ?? 0) + 0.22 * filteredEcho;
	}
}

function normalizeAndFade(samples: Float32Array): Float32Array {
	const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
	return samples.map(
		(sample, index) => (sample / peak) * 0.7 * Math.min((samples.length - index) / SAMPLE_RATE, 1),
	);
}
