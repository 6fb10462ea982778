import { fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { ReviewDetails } from "@/components/review/ReviewDetails";
import { ShareAction } from "@/components/review/ShareAction";
import { Verdict } from "@/components/review/Verdict";
import { renderInApp } from "./helpers/render";

function wineWith(text, plain = {}) {
  const review = {
    id: "review",
    score: 88,
    text,
    reviewer: "Sample Reviewer A",
    vintage: 2022,
    nonVintage: false,
    publishedAt: null,
    terms: [],
    plain: {
      summary: null,
      automatic: true,
      flavours: [],
      sweetness: null,
      body: null,
      drinkWindow: null,
      ...plain,
    },
  };
  return {
    name: "Sample Red",
    producer: "",
    vintage: 2022,
    review,
    otherReviews: [],
    pairings: [],
  };
}

it("shows a review in another language as written, markup and all", () => {
  const wine = wineWith("Un vin <b>rouge</b> et souple.");
  renderInApp(
    <>
      <Verdict wine={wine} />
      <ReviewDetails wine={wine} />
    </>,
  );
  expect(screen.getAllByText("Un vin <b>rouge</b> et souple.")).toHaveLength(2);
  expect(screen.queryByText("Automatic summary")).toBeNull();
});

it("credits an editor's summary, and folds a long one", () => {
  const summary = "A soft red for pizza night. ".repeat(10);
  renderInApp(<Verdict wine={wineWith("Soft.", { summary, automatic: false })} />);
  expect(screen.getByText("From our editors")).toBeTruthy();
  expect(screen.getByText(summary).props.numberOfLines).toBe(4);
  fireEvent.press(screen.getByText("Read more"));
  expect(screen.getByText(summary).props.numberOfLines).toBeUndefined();
});

it("shares through the system sheet", () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  renderInApp(<ShareAction wine={wineWith("Plum.", { summary: "Think plum." })} />);
  fireEvent.press(screen.getByLabelText("Share"));
  expect(share).toHaveBeenCalledWith({
    message: "Sample Red 2022\nScored 88 out of 100: very good.\nThink plum.",
  });
});
