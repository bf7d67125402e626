<resources>
    <color name="brand_primary">@color/brand_accent</color>
</resources>
