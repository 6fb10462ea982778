"use client";

import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { ReviewsTable } from "@/components/reviews/ReviewsTable";

export default function ReviewsPage(): ReactElement {
  return (
    <ConsolePage
      title="Reviews"
      description="A wine's newest published review leads. What editors write is checked for plain words."
    >
      <ReviewsTable />
    </ConsolePage>
  );
}
