import type { Backend } from "./backend";
import { sidewaysPhotoForm } from "./cellar";

/** Every operation in the app's OpenAPI document, with a way to call it with plausible values. */
export async function documentedRoutes(backend: Backend) {
  const document = await (await backend.app.request("/api/v1/openapi.json")).json();

  /** The smallest value that fits a schema, with `id` for every uuid and `text` for free text. */
  function example(schema, fill) {
    if (schema.$ref)
      return example(document.components.schemas[schema.$ref.split("/").pop()], fill);
    const [option] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
    if (option) return example(option, fill);
    if (schema.enum) return schema.enum[0];
    const formats = { uuid: fill.id, date: "2027-01-06", uri: "https://example.com/" };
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

  async function send(path, method, operation, { token = null, id, text = "text", named = {} }) {
    const fill = { id, text, named: { province: "BC", ...named } };
    const query = new URLSearchParams();
    for (const { name, schema, in: place, required } of operation.parameters ?? []) {
      const value = fill.named[name] ?? example(schema, fill);
      if (place === "path") path = path.replace(`{${name}}`, encodeURIComponent(value));
      else if (required || name in fill.named) query.append(name, value);
    }
    const content = operation.requestBody?.content ?? {};
    const [json, multipart] = [content["application/json"], content["multipart/form-data"]];
    const form = multipart && (await sidewaysPhotoForm());
    for (const [name, value] of Object.entries(form ? example(multipart.schema, fill) : {}))
      if (!form.has(name)) form.append(name, String(value));
    const response = await backend.app.request(`${path}?${query}`, {
      method: method.toUpperCase(),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body: json ? JSON.stringify(example(json.schema, fill)) : form,
    });
    return { status: response.status, text: await response.text() };
  }

  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path.replace("/api/v1", "")}`,
      send: (values) => send(path, method, operation, values),
    })),
  );
}
