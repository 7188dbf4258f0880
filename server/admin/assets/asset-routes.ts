import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import kebabCase from "lodash/kebabCase";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/core/design/palette";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";

const STYLES_DIRECTORY = path.join(__dirname, "styles");

const FONTS = [
  { family: "Literata", weight: 400, style: "normal", file: "literata/400Regular/Literata_400Regular.ttf" },
  { family: "Literata", weight: 600, style: "normal", file: "literata/600SemiBold/Literata_600SemiBold.ttf" },
  {
    family: "IBM Plex Sans",
    weight: 400,
    style: "normal",
    file: "ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf",
  },
  {
    family: "IBM Plex Sans",
    weight: 400,
    style: "italic",
    file: "ibm-plex-sans/400Regular_Italic/IBMPlexSans_400Regular_Italic.ttf",
  },
  {
    family: "IBM Plex Sans",
    weight: 600,
    style: "normal",
    file: "ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf",
  },
].map(({ file, ...font }) => ({
  ...font,
  url: `${ADMIN_PATHS.assets}/${path.basename(file)}`,
  filePath: require.resolve(`@expo-google-fonts/${file}`),
}));

/** Serves the stylesheet, fonts, logo and script. The sign-in page needs them, so they require no session. */
export async function registerAssetRoutes(admin: FastifyInstance): Promise<void> {
  await admin.register(fastifyStatic, {
    root: path.join(__dirname, "public"),
    prefix: ADMIN_PATHS.assets,
    wildcard: false,
  });

  for (const { url, filePath } of FONTS) {
    admin.get(url, (_request, reply) =>
      reply.sendFile(path.basename(filePath), path.dirname(filePath), { maxAge: "30d" }),
    );
  }

  const stylesheet = await buildStylesheet();
  admin.get(`${ADMIN_PATHS.assets}/styles.css`, (_request, reply) =>
    reply.type("text/css; charset=utf-8").send(stylesheet),
  );
}

async function buildStylesheet(): Promise<string> {
  const fileNames = (await readdir(STYLES_DIRECTORY)).sort();
  const fileTexts = await Promise.all(fileNames.map((name) => readFile(path.join(STYLES_DIRECTORY, name), "utf8")));
  const fontRules = FONTS.map(
    ({ family, weight, style, url }) =>
      `@font-face { font-family: "${family}"; font-weight: ${weight}; font-style: ${style}; src: url("${url}"); }`,
  );
  return [
    ...fontRules,
    formatColorRule(LIGHT_PALETTE),
    `@media (prefers-color-scheme: dark) { ${formatColorRule(DARK_PALETTE)} }`,
    ...fileTexts,
  ].join("\n");
}

function formatColorRule(palette: Palette): string {
  const declarations = Object.entries(palette).map(([name, color]) => `--${kebabCase(name)}: ${color};`);
  return `:root { ${declarations.join(" ")} }`;
}
