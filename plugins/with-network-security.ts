import { type ConfigPlugin, withPlugins } from "expo/config-plugins";
import { withAndroidXmlResource, withApplicationAttributes } from "./android-mods";

const NETWORK_SECURITY_CONFIG = `<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Home servers and stations use HTTP, or a certificate authority that the user has installed. */
const withNetworkSecurity: ConfigPlugin = (config) =>
	withPlugins(config, [
		[withAndroidXmlResource, { name: "network_security_config", xml: NETWORK_SECURITY_CONFIG }],
		[
			withApplicationAttributes,
			{ "android:networkSecurityConfig": "@xml/network_security_config" },
		],
	]);

export default withNetworkSecurity;
