export type DocumentRoutes = { DocumentDetail: { documentId: string } };
