import { QueryClientProvider } from "@tanstack/react-query";
import {
	createContext,
	type ReactElement,
	type ReactNode,
	useContext,
	useEffect,
	useState,
} from "react";
import type { Services } from "~/core/create-services";
import { createQueryClient, invalidateOnDataChange } from "./query-client";

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
	services: Services;
	children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
	const [queryClient] = useState(createQueryClient);
	useEffect(() => invalidateOnDataChange(queryClient, services.events), [queryClient, services]);
	return (
		<ServicesContext value={services}>
			<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
		</ServicesContext>
	);
}

export function useServices(): Services {
	const services = useContext(ServicesContext);
	if (!services) {
		throw new Error("useServices was called outside a ServicesProvider.");
	}
	return services;
}
