import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../errors/api.exception.js";

export class SubscriptionRequiredException extends ApiException {
	constructor() {
		super(HttpStatus.FORBIDDEN, "SUBSCRIPTION_REQUIRED", "subscription required");
	}
}

export class SubscriptionExpiredException extends ApiException {
	constructor() {
		super(HttpStatus.FORBIDDEN, "SUBSCRIPTION_EXPIRED", "subscription expired");
	}
}
