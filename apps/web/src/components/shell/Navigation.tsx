import {
  CircleAlert,
  Combine,
  FileUp,
  Inbox,
  Landmark,
  Lightbulb,
  ListOrdered,
  LogOut,
  MapPin,
  MessageSquareQuote,
  Package,
  Rss,
  ScanBarcode,
  Tag,
  Utensils,
  Video,
  Wine,
  type LucideIcon,
} from "lucide-react";
import Link from "next/link";
import { usePathname } from "next/navigation";
import type { ReactElement } from "react";
import { signOut } from "@/lib/sign-in";

const GROUPS: Record<string, [path: string, label: string, icon: LucideIcon][]> = {
  Today: [
    ["", "Needs attention", CircleAlert],
    ["submissions", "Submissions", Inbox],
    ["unknown-codes", "Unknown codes", ScanBarcode],
  ],
  Catalogue: [
    ["wines", "Wines", Wine],
    ["reviews", "Reviews", MessageSquareQuote],
    ["duplicates", "Duplicates", Combine],
  ],
  Shops: [
    ["prices", "Prices", Tag],
    ["retailers", "Retailers", Landmark],
    ["stores", "Stores", MapPin],
    ["stock", "Stock", Package],
  ],
  Files: [
    ["imports", "Imports", FileUp],
    ["feeds", "Feeds", Rss],
  ],
  Guides: [
    ["pairings", "Pairings", Utensils],
    ["lists", "Curated lists", ListOrdered],
    ["tips", "Buying tips", Lightbulb],
    ["videos", "Videos", Video],
  ],
};

const ITEM =
  "flex w-full cursor-pointer items-center gap-2.5 rounded-md px-2.5 py-1.5 hover:bg-muted aria-[current=page]:bg-primary/10 aria-[current=page]:font-semibold aria-[current=page]:text-primary pointer-coarse:min-h-11";

export function Navigation({ onGo }: { onGo?: () => void }): ReactElement {
  const current = usePathname().split("/")[1];
  return (
    <nav aria-label="Console" className="flex flex-1 flex-col gap-4 overflow-y-auto p-3">
      {Object.entries(GROUPS).map(([heading, pages]) => (
        <div key={heading}>
          <p className="px-2.5 pb-1 text-xs font-medium text-muted-foreground">{heading}</p>
          {pages.map(([path, label, Icon]) => (
            <Link
              key={path}
              href={`/${path}`}
              aria-current={path === current ? "page" : undefined}
              className={ITEM}
              onClick={onGo}
            >
              <Icon className="size-4" />
              {label}
            </Link>
          ))}
        </div>
      ))}
      <button className={`${ITEM} mt-auto`} onClick={signOut}>
        <LogOut className="size-4" />
        Sign out
      </button>
    </nav>
  );
}
