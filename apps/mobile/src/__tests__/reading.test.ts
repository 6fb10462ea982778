import { FailureError } from "@wrs/api-client/outcome";
import { queryClient } from "@/lib/query-client";
import { showProblem } from "@/lib/toasts";
import { describeBottle } from "@/lib/wine-words";

jest.mock("@/lib/toasts", () => ({ showProblem: jest.fn() }));
afterAll(() => queryClient.clear());

test("a reload that the server fails shows the retry toast, and keeps what was on screen", async () => {
  const failWith = (code) =>
    queryClient.prefetchQuery({
      queryKey: ["home"],
      queryFn: () => Promise.reject(new FailureError({ code, message: code })),
      staleTime: 0,
    });
  await failWith("internal");
  queryClient.setQueryData(["home"], "shown");
  await failWith("offline");
  expect(showProblem).not.toHaveBeenCalled();
  await failWith("internal");
  expect(showProblem).toHaveBeenCalledWith("internal", expect.any(Function));
  expect(queryClient.getQueryData(["home"])).toBe("shown");
});

test.each([
  ["Foghorn Gamay", "2024 · Héron · Bay"],
  ["HERON Foghorn Gamay (Bay)", "2024 · Canada"],
  ["Herons of the Bayou", "2024 · Héron · Bay"],
])("a row for %s leaves out only what the name says", (name, line) => {
  const wine = { name, vintage: 2024, producer: "Héron", region: "Bay", country: "Canada" };
  expect(describeBottle(wine)).toBe(line);
});
