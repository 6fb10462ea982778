export interface HtmlViewProps {
  title: string;
  /** A whole document. It runs no script, and its links open outside the app. */
  html: string;
}
