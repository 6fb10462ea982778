import { emailSchema } from "@wrs/schemas/account";
import type { Command } from "commander";
import { addEditor } from "@/auth/editors";
import { loginByEmail } from "@/auth/logins";
import { LINK_HOURS, passwordLink } from "@/auth/passwords";
import { foundOr404 } from "@/utils/problem";
import { validated } from "@/utils/validated";
import { withServices } from "./with-services";

const LINK_ADVICE = `This link sets the password. It works once, within ${LINK_HOURS} hours:`;

export function accountCommands(program: Command): void {
  program
    .command("editor")
    .description("manage editors")
    .command("add <email>")
    .description("make an editor, and print the link that sets their password")
    .action(async (typed: string) => {
      const email = validated(emailSchema, typed);
      const link = await withServices((services) => addEditor(services, email));
      console.log(`${email} is an editor. Any earlier password and sign-ins have ended.`);
      console.log(`${LINK_ADVICE}\n${link}`);
    });

  program
    .command("password")
    .description("help someone who has forgotten their password")
    .command("reset <email>")
    .description("print a link that sets a new password")
    .action(async (typed: string) => {
      const email = validated(emailSchema, typed);
      const link = await withServices(async (services) =>
        passwordLink(services, foundOr404(await loginByEmail(services.db, email), "account").id),
      );
      console.log(`${LINK_ADVICE}\n${link}`);
    });
}
