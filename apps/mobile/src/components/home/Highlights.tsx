import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Home } from "@wrs/schemas/content";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { VideoRow } from "@/components/content/VideoRow";
import { useProvince } from "@/hooks/use-province";
import { HomeSection } from "./HomeSection";
import { ListChooser } from "./ListChooser";
import { TopTens } from "./TopTens";
import { WineShelf } from "./WineShelf";

export function Highlights({
  home,
  onSeeSales,
}: {
  home: Home;
  onSeeSales: () => void;
}): ReactElement {
  const { sales, bonusPoints, lists, videos } = home;
  const router = useRouter();
  const province = PROVINCE_FACTS[useProvince()].name;
  const occasions = lists.filter(({ kind }) => kind === "occasion");
  return (
    <>
      <HomeSection title="On sale now" onSeeAll={sales.length > 0 ? onSeeSales : undefined}>
        {sales.length > 0 ? (
          <WineShelf key={province} wines={sales} />
        ) : (
          <Muted>
            We know of no sales in {province} today. Like a wine to hear when it goes on sale.
          </Muted>
        )}
      </HomeSection>
      {bonusPoints.length > 0 && (
        <HomeSection title="Bonus points">
          <WineShelf key={province} wines={bonusPoints} />
        </HomeSection>
      )}
      <TopTens lists={lists} />
      {occasions.length > 0 && (
        <HomeSection title="For the occasion">
          <ListChooser lists={occasions}>{(wines) => <WineShelf wines={wines} />}</ListChooser>
        </HomeSection>
      )}
      {videos.length > 0 && (
        <HomeSection title="Newest videos" onSeeAll={() => router.push("/videos")}>
          <Section flush>
            {videos.map((video) => (
              <VideoRow key={video.id} video={video} />
            ))}
          </Section>
        </HomeSection>
      )}
    </>
  );
}
