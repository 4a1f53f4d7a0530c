import { startDevBackend } from "../../dev/backend/startDevBackend";

const [databaseUrl, port] = process.argv.slice(2);

process.on("disconnect", () => process.exit());
startDevBackend({ databaseUrl, port: Number(port) }).then(({ url }) =>
	process.send(url),
);
