/** Serves every stand-in on loopback, each on its own port. */
import { createApp as createModelApp } from "../../test/model-fake/app";
import { createApp as createCardApp } from "../card-fake/app";
import { createMailFake } from "../mail-fake/app";
import { createApp as createProviderApp } from "../provider-fake/app";
import { DEV_PORT_OFFSET, getPorts, LOOPBACK_HOST } from "../scripts/ports";

const ports = getPorts(DEV_PORT_OFFSET);
const { smtpServer, inboxApp } = createMailFake();

createProviderApp().listen(ports.provider, LOOPBACK_HOST);
createCardApp().listen(ports.card, LOOPBACK_HOST);
createModelApp().listen(ports.model, LOOPBACK_HOST);
inboxApp.listen(ports.inbox, LOOPBACK_HOST);
smtpServer.listen(ports.smtp, LOOPBACK_HOST);
