import { Menu } from "lucide-react";
import { useState, type ReactElement, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Detailed } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { Navigation } from "./Navigation";

const BRAND = (
  <div className="flex items-center gap-2.5 font-semibold">
    <img src="/admin/icon.svg" alt="" className="size-9 rounded-lg" />
    <Detailed detail="Editor's console">Wine Review Scanner</Detailed>
  </div>
);

export function Workspace({ children }: { children: ReactNode }): ReactElement {
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = (): void => setMenuOpen(false);
  return (
    <div className="lg:flex">
      <aside className="sticky top-0 hidden h-dvh w-60 shrink-0 flex-col border-r bg-card lg:flex">
        <div className="p-4 pb-2">{BRAND}</div>
        <Navigation />
      </aside>
      <header className="flex items-center justify-between border-b bg-card px-4 py-2 lg:hidden">
        {BRAND}
        <Button variant="ghost" size="icon" aria-label="Menu" onClick={() => setMenuOpen(true)}>
          <Menu />
        </Button>
      </header>
      {menuOpen && (
        <Dialog shape="drawer" title="Menu" onClose={closeMenu}>
          <Navigation onGo={closeMenu} />
        </Dialog>
      )}
      <main className="min-w-0 flex-1 p-4 md:p-8">{children}</main>
    </div>
  );
}
