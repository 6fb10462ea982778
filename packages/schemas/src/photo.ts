import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { queryInt, uuidSchema } from "./fields";

export const photoFileEndpoint = defineEndpoint({
  method: "get",
  path: "/photos/{key}",
  summary: "A photo as JPEG, by a signed link that expires",
  params: z.object({ key: uuidSchema }),
  query: z.object({
    expires: queryInt(0, Number.MAX_SAFE_INTEGER),
    signature: z.string().max(100),
  }),
  response: z.unknown(),
});
