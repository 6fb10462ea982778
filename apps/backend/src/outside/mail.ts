import { createTransport } from "nodemailer";
import { publicUrlOf, type Settings } from "@/settings";

interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Sends through the operator's own server, which SMTP_URL must name. */
export async function sendMail(settings: Settings, mail: Mail): Promise<void> {
  const address = settings.CONTACT_EMAIL ?? `no-reply@${new URL(publicUrlOf(settings)).hostname}`;
  await createTransport(settings.SMTP_URL).sendMail({
    ...mail,
    from: { name: "Wine Review Scanner", address },
  });
}
