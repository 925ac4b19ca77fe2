import { baseApi } from "../../store/baseApi";

const imagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getImage: build.query<{ dataUri: string }, string>({ query: (url) => ({ url }) }),
  }),
});

export const { useGetImageQuery } = imagesApi;
