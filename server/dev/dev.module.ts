import { Module, type Type } from "@nestjs/common";
import { AppModule } from "../src/app.module.js";
import { EntitlementModule } from "../src/entitlement/entitlement.module.js";
import { SessionModule } from "../src/session/session.module.js";
import { DevController } from "./dev.controller.js";
import { LocalSmtpServer } from "./local-smtp-server.js";

/** Returns the production module extended with the /dev routes. */
export function createDevModule(smtp: LocalSmtpServer): Type {
	@Module({
		imports: [AppModule, EntitlementModule, SessionModule],
		controllers: [DevController],
		providers: [{ provide: LocalSmtpServer, useValue: smtp }],
	})
	class DevModule {}
	return DevModule;
}
