import { likedEndpoint, likesEndpoint, setLikedEndpoint } from "@wrs/schemas/like";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { IconAction } from "@/components/common/IconAction";
import { useCurrentUser, useWithSignIn } from "@/hooks/use-account";
import { useEndpoint, useEndpointAction } from "@/hooks/use-endpoint";
import { registerForPush } from "@/lib/alerts";
import { showDone } from "@/lib/toasts";
import { usePalette } from "@/styles/theme";

export function LikeAction({ wine }: { wine: Wine }): ReactElement {
  const params = { id: wine.id };
  const { primary } = usePalette();
  const withSignIn = useWithSignIn();
  const liked = useEndpoint(likedEndpoint, { params }, { enabled: useCurrentUser() !== null }).data
    ?.liked;
  const change = useEndpointAction(setLikedEndpoint, {
    refreshes: [likedEndpoint, likesEndpoint],
    onDone(answer) {
      if (!answer.liked) return;
      showDone(`Liked. We'll tell you about sales${wine.nonVintage ? "" : " and new vintages"}.`);
      void registerForPush({ ask: true });
    },
  });
  return (
    <IconAction
      icon={liked ? "heart" : "heart-outline"}
      iconColor={liked ? primary : undefined}
      label={liked ? "Stop liking" : "Like this wine"}
      onPress={() => withSignIn(() => change.mutate({ params, body: { liked: !liked } }))}
    />
  );
}
