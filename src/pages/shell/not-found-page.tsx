import type { ReactElement } from "react";
import { Screen } from "~/components/screen/screen";
import { NotFoundState } from "~/components/states/not-found-state";

export function NotFoundPage(): ReactElement {
	return (
		<Screen>
			<NotFoundState />
		</Screen>
	);
}
