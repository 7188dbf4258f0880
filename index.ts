import { createPhoneServices } from "@/src/lib/services/phone/create-phone-services";
import { registerApp } from "@/src/register-app";

registerApp(createPhoneServices());
