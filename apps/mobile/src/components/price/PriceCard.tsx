import { isConnectionFailure, type Failure } from "@wrs/api-client/outcome";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement, ReactNode } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { useOnline } from "@/hooks/use-online";
import { useProvince } from "@/hooks/use-province";
import { NOT_LISTED } from "@/lib/wine-words";
import { ListedPrice } from "./ListedPrice";
import { PriceFrame } from "./PriceFrame";

interface Unavailable {
  failure: Failure;
  retry: () => void;
}

function UnavailablePrice({ failure, retry }: Unavailable): ReactElement {
  const { name } = PROVINCE_FACTS[useProvince()];
  if (!useOnline()) {
    return (
      <PriceFrame headline="No saved price">
        <Muted>Reconnect to see the price in {name}.</Muted>
      </PriceFrame>
    );
  }
  return (
    <PriceFrame headline={`We couldn't get the price in ${name}`}>
      <Muted>{isConnectionFailure(failure) ? "The server didn't answer." : failure.message}</Muted>
      <ActionButton mode="outlined" icon="refresh" onPress={retry}>
        Try again
      </ActionButton>
    </PriceFrame>
  );
}

interface Props {
  wine: Wine;
  /** Anything but "known" withholds a price that belongs to another province or year. */
  state: "known" | "loading" | Unavailable;
  /** Goes beneath the price, or the message that there is none. */
  children?: ReactNode;
}

export function PriceCard({ wine, state, children }: Props): ReactElement {
  const { name } = PROVINCE_FACTS[useProvince()];
  if (state === "loading") return <PriceFrame headline="Finding the price…" />;
  if (state !== "known") return <UnavailablePrice {...state} />;
  const price = wine.price ?? wine.otherVintagePrice?.price;
  if (price) {
    return (
      <ListedPrice wine={wine} price={price}>
        {children}
      </ListedPrice>
    );
  }
  return (
    <PriceFrame headline={NOT_LISTED}>
      <Muted>
        {wine.provinceHasPrices
          ? `Our prices for ${name} don't include it.`
          : `We don't have any prices for ${name} yet.`}
      </Muted>
      {children}
    </PriceFrame>
  );
}
