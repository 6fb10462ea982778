import type { Backend } from "./backend";
import { sidewaysPhotoForm } from "./cellar";

const PREFIX = "/api/v1";

/** Puts each reference's schema in its place. */
function resolved(node, schemas) {
  if (node?.$ref) return resolved(schemas[node.$ref.split("/").pop()], schemas);
  if (typeof node !== "object" || node === null) return node;
  if (Array.isArray(node)) return node.map((item) => resolved(item, schemas));
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, resolved(value, schemas)]),
  );
}

function objectSchemaOf(parameters = [], place: string) {
  const chosen = parameters.filter((parameter) => parameter.in === place);
  return {
    type: "object",
    properties: Object.fromEntries(chosen.map(({ name, schema }) => [name, schema])),
    required: chosen.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** The smallest value that fits a schema, with `id` for every uuid and `text` for free text. */
function example(schema, fill) {
  const [option] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (option) return example(option, fill);
  if (schema.enum) return schema.enum[0];
  const formats = { uuid: fill.id, date: "2027-01-06", binary: fill.file };
  const wanted = Object.entries(schema.properties ?? {}).filter(
    ([name]) => (schema.required ?? []).includes(name) || name in fill.named,
  );
  const byType = {
    object: () =>
      Object.fromEntries(
        wanted.map(([name, field]) => [name, fill.named[name] ?? example(field, fill)]),
      ),
    array: () => [example(schema.items, fill)],
    string: () => formats[schema.format] ?? fill.text,
    boolean: () => true,
  };
  return byType[[schema.type].flat()[0]]?.() ?? Math.max(schema.minimum ?? 1, 1);
}

export const smallPhoto = (await sidewaysPhotoForm()).get("photo");

/** Every operation in an OpenAPI document, with the schemas of its parts and ways to call it. */
export async function routesBehind(request: (path: string, init?) => Promise<Response>) {
  const { paths, components } = await (await request(`${PREFIX}/openapi.json`)).json();

  function routeOf(path: string, method: string, { parameters, requestBody }) {
    const parts = {
      params: objectSchemaOf(parameters, "path"),
      query: objectSchemaOf(parameters, "query"),
      body: requestBody?.content["application/json"]?.schema,
      form: requestBody?.content["multipart/form-data"]?.schema,
    };
    const mapParts = (make) =>
      Object.fromEntries(
        Object.entries(parts).flatMap(([part, schema]) => (schema ? [[part, make(schema)]] : [])),
      );
    const plausible = ({ id, text = "text", named = {} }) =>
      mapParts((schema) =>
        example(schema, { id, text, file: smallPhoto, named: { province: "BC", ...named } }),
      );
    const urlOf = ({ params, query }) =>
      `${path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()))}?${new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined))}`;

    async function call(values, token, headers = {}) {
      const form = values.form && new FormData();
      for (const [name, value] of Object.entries(values.form ?? {})) form.set(name, value);
      const response = await request(urlOf(values), {
        method,
        headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
        body: form ?? JSON.stringify(values.body),
      });
      return { status: response.status, text: await response.text() };
    }
    return {
      name: `${method} ${path.replace(PREFIX, "")}`,
      method,
      hasBody: Boolean(requestBody),
      mapParts,
      plausible,
      urlOf,
      call,
      send: ({ token = null, headers = {}, ...fill }) => call(plausible(fill), token, headers),
    };
  }

  return Object.entries(resolved(paths, components.schemas)).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      routeOf(path, method.toUpperCase(), operation),
    ),
  );
}

export function documentedRoutes({ app }: Backend) {
  return routesBehind(async (path, init) => app.request(path, init));
}
