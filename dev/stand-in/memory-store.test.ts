import fastify from "fastify";
import { describeContributionContract } from "@/dev/testing/contribution-contract";
import { registerPublicApi } from "@/server/api/public-api";
import { createMemoryStore } from "./memory-store";

const store = createMemoryStore();
const server = fastify();
server.register(registerPublicApi, { store, releaseDirectory: __dirname, measureDuration: async () => 2000 });

afterAll(() => server.close());

describeContributionContract(() => ({ server, store }));
