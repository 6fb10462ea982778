import {
  approveSubmissionEndpoint,
  ownSubmissionsEndpoint,
  rejectSubmissionEndpoint,
  submissionQueueEndpoint,
  submitWineEndpoint,
} from "@wrs/schemas/submission";
import {
  approveSubmission,
  rejectSubmission,
} from "@/controllers/scan/submission-decisions.controller";
import {
  ownSubmissions,
  submissionQueue,
  submitWine,
} from "@/controllers/scan/submissions.controller";
import { queuePhoto } from "@/vision/photo-queue";
import type { Router } from "./router";

export function submissionRoutes({ on, services }: Router): void {
  on(
    submitWineEndpoint,
    ({ user, form }) =>
      queuePhoto(services, user.id, form.photo, () => submitWine(services, user.id, form)),
    {
      rate: { name: "submit-wine", count: 10, seconds: 60 },
    },
  );
  on(ownSubmissionsEndpoint, async ({ user }) => ({
    items: await ownSubmissions(services, user.id),
  }));
  on(submissionQueueEndpoint, ({ user, query }) => submissionQueue(services, query, user.province));
  on(approveSubmissionEndpoint, ({ params, body }) => approveSubmission(services, params.id, body));
  on(rejectSubmissionEndpoint, ({ params }) => rejectSubmission(services, params.id));
}
