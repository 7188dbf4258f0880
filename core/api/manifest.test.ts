import fc from "fast-check";
import omit from "lodash/omit";
import { manifestSchema } from "./manifest";

const PROPERTY_OPTIONS = { seed: 21, numRuns: 300 };
const SERVER_URL = "https://cekuye.test";

const manifests = fc.record({
  version: fc.integer({ min: 1 }),
  schemaVersion: fc.integer({ min: 1 }),
  publishedAt: fc.constantFrom("2027-01-05", "2028-02-29"),
  sizeBytes: fc.integer({ min: 1 }),
  sha256: fc.stringMatching(/^[0-9a-f]{64}$/),
  entryCount: fc.nat(),
  audioCount: fc.nat(),
  url: fc.nat().map((version) => `/content/${version}.db`),
  audioPack: fc.option(
    fc.record({ url: fc.stringMatching(/^\/audio\/pack-[0-9a-f]{16}\.zip$/), sizeBytes: fc.integer({ min: 1 }) }),
  ),
});
const fieldNames = fc.constantFrom(...Object.keys(manifestSchema.shape));

test("parses a manifest and ignores fields that a newer server adds", () => {
  const property = fc.property(manifests, fc.jsonValue(), (manifest, newField) => {
    expect(manifestSchema.parse({ ...manifest, newField })).toEqual(manifest);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("rejects a manifest that lacks a field", () => {
  const property = fc.property(manifests, fieldNames, (manifest, fieldName) => {
    expect(manifestSchema.safeParse(omit(manifest, fieldName)).success).toBe(false);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("rejects a manifest with an invalid value in any field", () => {
  const invalidValues = fc.constantFrom(-1, 1.5, "", "42", "2027-02-30", true, [], {});
  const property = fc.property(manifests, fieldNames, invalidValues, (manifest, fieldName, value) => {
    expect(manifestSchema.safeParse({ ...manifest, [fieldName]: value }).success).toBe(false);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("accepts only pack addresses that are plain paths on the same server", () => {
  const urls = fc.string({
    unit: fc.constantFrom("/content", "/1.db", "/", "/..", "\\", "@", ":", ".test"),
    maxLength: 4,
  });
  const property = fc.property(manifests, urls, (manifest, url) => {
    fc.pre(manifestSchema.safeParse({ ...manifest, url }).success);

    expect(new URL(SERVER_URL + url)).toMatchObject({ origin: SERVER_URL, pathname: url });
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
});
