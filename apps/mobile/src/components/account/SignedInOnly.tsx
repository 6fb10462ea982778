import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { GlyphName } from "@/components/common/Glyph";
import { Notice } from "@/components/common/Notice";
import { usePhoneState } from "@/store/store";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";
import { SignInButton } from "./SignInButton";

interface Props {
  icon?: GlyphName;
  /** What signing in gives, as a sentence. */
  reason?: string;
  children: ReactNode;
}

/** Asks a guest to sign in. When a session ends the content stays, so that nothing typed is lost. */
export function SignedInOnly({ icon, reason, children }: Props): ReactElement {
  const palette = usePalette();
  const { user, expired } = usePhoneState((state) => state.account);
  if (!user) {
    return (
      <Notice icon={icon ?? "account-circle-outline"} title="Sign in to continue" message={reason}>
        <SignInButton />
      </Notice>
    );
  }
  return (
    <Fragment key={user.id}>
      {expired && (
        <View style={[layout.row, styles.banner, { backgroundColor: palette.cautionContainer }]}>
          <Text style={[layout.fill, { color: palette.caution }]}>You were signed out.</Text>
          <SignInButton />
        </View>
      )}
      {children}
    </Fragment>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
