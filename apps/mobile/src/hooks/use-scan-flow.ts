import { isConnectionFailure, isRetryable, type Failure } from "@wrs/api-client/outcome";
import { printedDigits } from "@wrs/rules/barcode/gtin";
import { normaliseCode } from "@wrs/rules/barcode/normalise";
import type { ScannedCode } from "@wrs/rules/barcode/scan-session";
import type { CodeKind, ScanAnswer } from "@wrs/schemas/scan";
import {
  LABEL_OPEN_CONFIDENCE,
  labelMatchEndpoint,
  photoScanEndpoint,
  type LabelCandidate,
} from "@wrs/schemas/vision";
import type { Wine } from "@wrs/schemas/wine";
import { useNavigation, useRouter, type Href } from "expo-router";
import { useState } from "react";
import { callApi } from "@/lib/api";
import { newId } from "@/lib/ids";
import { attachDraftPhoto } from "@/lib/kept-photos";
import { answerOffline, type OfflineAnswer } from "@/lib/offline-scan";
import { lookUpCode, recordAnswer } from "@/lib/scan-lookup";
import { showProblem } from "@/lib/toasts";
import { photoForm } from "@/platform/photo-form";
import { choiceOutdated } from "@/store/own-choices";
import { scanRecorded } from "@/store/recent-scans";
import { store } from "@/store/store";
import { useOnline } from "./use-online";
import { useProvince } from "./use-province";

/** How long until a connection counts as stalled. A miss may wait two seconds on the outside source. */
const PATIENCE_MS = { withCopy: 2500, withoutCopy: 7000 };

export type ScanPrompt =
  | { about: "digits"; toConfirm?: string; typed?: string }
  | ({ about: "families"; offline?: boolean } & OfflineAnswer)
  | { about: "not_a_bottle"; kind: Exclude<CodeKind, "product" | "in_store">; wines: Wine[] }
  | { about: "labels"; candidates: LabelCandidate[]; photoUri: string }
  | { about: "saved" }
  | { about: "unreadable" };

export interface ScanFlow {
  busy: boolean;
  prompt: ScanPrompt | null;
  ask: (prompt: ScanPrompt | null) => void;
  /** The code last looked up, however it was read. */
  lastGtin?: string;
  lookUp: (scanned: ScannedCode) => Promise<void>;
  lookUpTyped: (digits: string) => Promise<void>;
  readBarcodePhoto: (uri: string) => Promise<void>;
  matchLabelPhoto: (uri: string) => Promise<void>;
  openWine: (id: string, gtin?: string) => void;
  openCopy: (copy: OfflineAnswer["copies"][number], gtin: string) => void;
  openLabelMatch: (wineId: string) => void;
  submitLabel: (uri: string) => Promise<void>;
}

const ownChoiceOf = (gtin: string): string | null | undefined =>
  store.getState().ownChoices[gtin]?.wineId;

/** Takes a code or a photo to where it leads: a wine, a question, or Submit Wine. */
export function useScanFlow(): ScanFlow {
  const router = useRouter();
  const navigation = useNavigation();
  const province = useProvince();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const [prompt, setPrompt] = useState<ScanPrompt | null>(null);
  const [lastGtin, setLastGtin] = useState<string>();

  // An answer that arrives after the shopper has left must not pull them back.
  const ask: ScanFlow["ask"] = (next) => setPrompt(navigation.isFocused() ? next : null);
  function go(href: Href): void {
    setPrompt(null);
    if (navigation.isFocused()) router.push(href);
  }
  const openWine: ScanFlow["openWine"] = (id, gtin) =>
    go(gtin ? `/wines/${id}?gtin=${gtin}` : `/wines/${id}`);

  function whileBusy<T>(
    attempt: (subject: T) => Promise<Failure | void>,
  ): (subject: T) => Promise<void> {
    return async function run(subject) {
      setPrompt(null);
      setBusy(true);
      const failure = await attempt(subject).finally(() => setBusy(false));
      if (failure)
        showProblem(failure.message, isRetryable(failure) ? () => void run(subject) : undefined);
    };
  }

  const openCopy: ScanFlow["openCopy"] = ({ wine, keep }, gtin) => {
    keep?.();
    store.dispatch(choiceOutdated(gtin));
    store.dispatch(scanRecorded({ code: gtin, gtin, result: "found", wineId: wine.id }));
    openWine(wine.id, gtin);
  };

  function openLabelMatch(wineId: string): void {
    store.dispatch(scanRecorded({ result: "label", wineId }));
    openWine(wineId);
  }

  function follow(answer: ScanAnswer): void {
    const { gtin } = answer;
    setLastGtin(gtin);
    if (answer.result === "found") return openWine(answer.wine.id, gtin);
    if (answer.result === "choose") {
      const copies = answer.wines.map((wine) => ({ wine, pricedAt: Date.now() }));
      return ask({ about: "families", gtin, copies });
    }
    const { kind, suggestions, outsideTitle, outsideBrand } = answer;
    if (kind !== "product" && kind !== "in_store")
      return ask({ about: "not_a_bottle", kind, wines: suggestions });
    const chosen = ownChoiceOf(gtin);
    if (chosen) return openWine(chosen, gtin);
    go({
      pathname: "/submit",
      params: { gtin, title: outsideTitle ?? "", brand: outsideBrand ?? "" },
    });
  }

  function followOffline(scanned: ScannedCode, { gtin, copies }: OfflineAnswer): void {
    setLastGtin(gtin);
    if (copies.length > 1) return ask({ about: "families", gtin, copies, offline: true });
    if (copies[0]) return openCopy(copies[0], gtin);
    store.dispatch(scanRecorded({ ...scanned, gtin, result: "saved" }));
    const chosen = ownChoiceOf(gtin);
    return chosen ? openWine(chosen, gtin) : ask({ about: "saved" });
  }

  async function attemptLookUp(scanned: ScannedCode): Promise<Failure | void> {
    const reading = normaliseCode(scanned.code, scanned.format);
    if (!reading.ok) return showProblem(reading.message);
    const kept = await answerOffline(reading, province);
    if (online) {
      const patience = PATIENCE_MS[kept.copies[0] ? "withCopy" : "withoutCopy"];
      const outcome = await lookUpCode(scanned, patience);
      if (outcome.ok) return follow(outcome.data);
      if (!isConnectionFailure(outcome.error)) return outcome.error;
    }
    followOffline(scanned, kept);
  }

  const lookUp = whileBusy(attemptLookUp);
  const lookUpTyped = whileBusy(async (typed: string) => {
    const failure = await attemptLookUp({ code: typed });
    if (failure) ask({ about: "digits", typed });
    return failure;
  });

  const readBarcodePhoto = whileBusy(async (uri: string) => {
    const form = await photoForm(uri);
    const outcome = await callApi(photoScanEndpoint, { query: { province }, form });
    if (!outcome.ok) return outcome.error;
    const answer = outcome.data;
    if (answer.result === "unreadable") return ask({ about: "unreadable" });
    if (answer.result === "unknown")
      return ask({ about: "digits", toConfirm: printedDigits(answer.gtin) });
    recordAnswer({ code: answer.gtin }, answer, province);
    return follow(answer);
  });

  const matchLabelPhoto = whileBusy(async (photoUri: string) => {
    const form = await photoForm(photoUri);
    const outcome = await callApi(labelMatchEndpoint, { query: { province }, form });
    if (!outcome.ok) return outcome.error;
    const { candidates } = outcome.data;
    const sure = candidates.find(({ confidence }) => confidence >= LABEL_OPEN_CONFIDENCE);
    return sure ? openLabelMatch(sure.wineId) : ask({ about: "labels", candidates, photoUri });
  });

  async function submitLabel(uri: string): Promise<void> {
    const draft = newId();
    await attachDraftPhoto(draft, uri);
    go({ pathname: "/submit", params: { draft } });
  }

  return {
    busy,
    prompt,
    ask,
    lastGtin,
    lookUp,
    lookUpTyped,
    readBarcodePhoto,
    matchLabelPhoto,
    openWine,
    openCopy,
    openLabelMatch,
    submitLabel,
  };
}
