import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { IdentificationMatch, LevelSample } from "~/core/enrichment/song-identifier";
import { useServices } from "~/state/services";

interface Identification {
	attempt: UseMutationResult<IdentificationMatch | null, Error, void>;
	samples: readonly LevelSample[];
	isRecorded: boolean;
}

/** Starts listening at once. `signal` cancels the running attempt. */
export function useIdentification(signal: AbortSignal): Identification {
	const { songIdentifier } = useServices();
	const [samples, setSamples] = useState<readonly LevelSample[]>([]);
	const [isRecorded, setIsRecorded] = useState(false);
	const attempt = useMutation({
		mutationFn: () => {
			setSamples([]);
			setIsRecorded(false);
			return songIdentifier.identifySong({
				signal,
				onLevel: (sample) => setSamples((previousSamples) => [...previousSamples, sample]),
				onRecorded: () => setIsRecorded(true),
			});
		},
	});
	const { mutate } = attempt;
	useEffect(() => mutate(), [mutate]);
	return { attempt, samples, isRecorded };
}
